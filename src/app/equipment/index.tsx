export { EquipmentListScreen as default } from '@/features/equipment/EquipmentListScreen';
