// First, or Fast Refresh does not work in a browser.
import '@expo/metro-runtime';
// Before the router, so that the stored data opens while the router starts.
import './components/root/Root';
import 'expo-router/entry';
