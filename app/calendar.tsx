import { lazyScreen } from '@/components/root/lazy-screen';

export default lazyScreen('Calendar');
