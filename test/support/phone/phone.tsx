import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, render, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { getLocales } from 'expo-localization';

import { App } from '@/App';

import { closeClient, createVisitor, signInAgain } from '../clients';
import { openConnection } from '../connection';
import { createStandIns } from './stand-ins';

let putAway;

afterEach(() => putAway?.());

/** All of AsyncStorage, as one text. */
export async function storedOnPhone() {
  const keys = await AsyncStorage.getAllKeys();
  return (await AsyncStorage.multiGet(keys)).join();
}

/** Starts the real app on a new phone, signed in as the member if one is given. One runs at a time. */
export async function launch(
  member?,
  { language = 'en', link = null, ports = undefined, realServices = () => ({}) } = {},
) {
  await putAway?.();
  await AsyncStorage.clear();
  const connection = await openConnection(ports);
  const client = member
    ? await signInAgain(member, connection.ports)
    : createVisitor(connection.ports);
  const services = { client, ...createStandIns(), ...realServices(client) };
  putAway = async () => {
    putAway = undefined;
    if (!screen.isDetached) screen.unmount();
    await closeClient(client);
  };

  let isConnected = true;
  let tellNetInfo;
  NetInfo.addEventListener.mockImplementation((listener) => {
    tellNetInfo = () => listener({ isConnected });
    tellNetInfo();
    return () => {};
  });
  getLocales.mockReturnValue([{ languageCode: language, currencyCode: 'USD' }]);
  Linking.getInitialURL.mockResolvedValue(link);

  render(<App services={services} />);
  return {
    ...services,
    connection,
    loseSignal() {
      isConnected = false;
      connection.cut();
      act(() => tellNetInfo());
    },
    regainSignal() {
      isConnected = true;
      connection.restore();
      act(() => tellNetInfo());
    },
    restart() {
      screen.unmount();
      render(<App services={services} />);
    },
    openLink(url: string) {
      act(() => Linking.addEventListener.mock.lastCall[1]({ url }));
    },
  };
}
