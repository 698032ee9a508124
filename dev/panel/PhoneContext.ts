import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { PhoneState } from '../phone/phoneStore';
import type { SimulatedPhone, Simulator } from '../phone/Simulator';

export const PhoneContext = createContext<SimulatedPhone | null>(null);

function usePhone(): SimulatedPhone {
  const phone = use(PhoneContext);
  if (!phone) throw new Error('PhoneContext has no value: the phone page has not started');
  return phone;
}

export function useSimulator(): Simulator {
  return usePhone().simulator;
}

export function usePhoneState<Value>(selectValue: (state: PhoneState) => Value): Value {
  return useStore(usePhone().store, selectValue);
}
