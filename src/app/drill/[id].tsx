export { IntroScreen as default } from '@/features/drills/IntroScreen';
