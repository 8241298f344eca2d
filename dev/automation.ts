import type { SessionSource } from '@alun/core';
import { signInWithEmailAndPassword } from 'firebase/auth';
import { navigationRef } from '@/navigation/navigationRef';
import type { AppRuntime } from '@/runtime/appRuntime';
import { addFavourite } from '@/storage/favourites';
import { readAllSessions, type LocalSession } from '@/storage/sessions/readSessions';
import { saveSession } from '@/storage/sessions/saveSession';
import { browserBilling } from './billing';
import { deviceFaults } from './fakes/deviceFaults';
import { healthState } from './fakes/fakeHealthStore';
import { locationState } from './fakes/fakeLocation';
import {
  createSyntheticRecording,
  type SyntheticRecordingOptions,
} from './samples/syntheticRecording';
import { watchControls } from './watch';

export interface Automation {
  runtime: AppRuntime;
  navigation: typeof navigationRef;
  deviceFaults: typeof deviceFaults;
  health: typeof healthState;
  location: typeof locationState;
  billing: typeof browserBilling;
  watch: typeof watchControls;
  signIn(email: string, password: string): Promise<void>;
  addFavourites(spotIds: string[]): Promise<void>;
  saveSessions(recordings: SyntheticRecordingOptions[], source?: SessionSource): Promise<void>;
  readSessions(): Promise<LocalSession[]>;
}

/** Publishes `window.alunDev`, with which browser tests and benchmarks arrange their state. */
export function installAutomation(runtime: AppRuntime): void {
  const alunDev: Automation = {
    runtime,
    navigation: navigationRef,
    deviceFaults,
    health: healthState,
    location: locationState,
    billing: browserBilling,
    watch: watchControls,
    async signIn(email, password) {
      const { user } = await signInWithEmailAndPassword(
        runtime.services.firebase.auth,
        email,
        password,
      );
      await runtime.activateAccount(user.uid);
    },
    async addFavourites(spotIds) {
      for (const spotId of spotIds)
        await addFavourite(runtime.activeAccount.getState().storage, spotId);
    },
    async saveSessions(recordings, source = 'watch') {
      const origin = {
        source,
        spots: runtime.device.catalogue.getState().spots,
        deviceTimeZone: 'Asia/Makassar',
      };
      for (const options of recordings) {
        await saveSession(
          runtime.activeAccount.getState().storage,
          createSyntheticRecording(options),
          origin,
        );
      }
    },
    readSessions: () => readAllSessions(runtime.activeAccount.getState().storage),
  };
  Object.assign(window, { alunDev });
}
