export { MedalsScreen as default } from '@/features/medals/MedalsScreen';
