import { registerApp } from '@/registerApp';
import { deviceServices } from '@/services/device';

registerApp({ ...deviceServices, apiUrl: process.env.EXPO_PUBLIC_API_URL });
