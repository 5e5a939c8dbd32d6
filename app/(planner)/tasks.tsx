export { MasterList as default } from '@/components/tasks/MasterList';
