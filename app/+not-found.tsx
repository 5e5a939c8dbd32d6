export { ToStart as default } from '@/components/layout/ToStart';
