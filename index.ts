// First, or Fast Refresh does not work in a browser.
import '@expo/metro-runtime';
import './components/root/start';
