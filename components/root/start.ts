// Before the router, so that the stored data opens while the router starts.
import './Root';
import 'expo-router/entry';
