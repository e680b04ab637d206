// First, since it must run before any schema is made.
import './services/plainSchemas';
import 'expo-router/entry';
