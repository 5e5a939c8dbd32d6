import { lazyComponent } from '@/components/root/lazy-screen';

export default lazyComponent((screens) => screens.Today);
