// sonner-native warns at each toast in a browser, and would bring Reanimated into the first script.
export { ToastBody as Toaster } from './ToastBody';
