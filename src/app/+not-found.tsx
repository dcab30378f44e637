export { UnknownRoute as default } from '@/components/UnknownRoute';
