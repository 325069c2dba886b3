import type { Client } from '@cratefold/api';
import type { Day, MediaStore, PhotoMime } from '@cratefold/contracts';
import { createContext, type ComponentType } from 'react';

import { useRequiredContext } from '@/hooks/useRequiredContext';

export interface Photo {
  uri: string;
  bytes: Uint8Array<ArrayBuffer>;
  mime: PhotoMime;
}

export interface DatePickerProps {
  title: string;
  value: Day;
  onChange: (day: Day) => void;
  onClose: () => void;
}

export interface BarcodeCamera {
  /** Asks the user, if the system still lets the app ask. */
  requestAccess(): Promise<boolean>;
  View: ComponentType<{ onRead: (barcode: string) => void }>;
}

export interface SharedFiles {
  shareJson(fileName: string, json: string): Promise<void>;
  removeAll(): void;
}

/** What the app needs from outside. Each entry point builds one. */
export interface Services {
  client: Client;
  functionsUrl: string;
  media: MediaStore;
  resizePhoto(uri: string): Promise<Photo>;
  DatePicker: ComponentType<DatePickerProps>;
  camera: BarcodeCamera;
  files: SharedFiles;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext);
}
