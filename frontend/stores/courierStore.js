import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const INITIAL_COURIERS = ['Amazon', 'DHL', 'FedEx', 'Mercado Libre', 'Estafeta', 'UPS', 'Paquetexpress', '99minutos'];
const MAX_COURIER_COUNT = 12;

/** The couriers that the intake form offers, most recently used on this device first. */
export const useCourierStore = create(
  persist(() => ({ couriers: INITIAL_COURIERS }), {
    name: 'couriers',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function recordCourierUse(courier) {
  useCourierStore.setState(({ couriers }) => {
    const otherCouriers = couriers.filter((name) => name.toLowerCase() !== courier.toLowerCase());
    return { couriers: [courier, ...otherCouriers].slice(0, MAX_COURIER_COUNT) };
  });
}
