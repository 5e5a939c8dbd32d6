export { Launcher as default } from '@/components/layout/Launcher';
