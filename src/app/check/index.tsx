export { WhoScreen as default } from '@/components/check/who-screen';
