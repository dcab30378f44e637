export { EquipmentScreen as default } from '@/features/equipment/EquipmentScreen';
