import type { ClockTime, Day } from '@hourwell/core';
import type { SQLiteBindParams } from 'expo-sqlite';
import type { ComponentType } from 'react';
import type { TextInputProps, View } from 'react-native';

export interface KeyValueStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

/** The part of expo-sqlite's connection that the app uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SQLiteBindParams): Promise<unknown>;
  getAllAsync<Row>(sql: string, params: SQLiteBindParams): Promise<Row[]>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
}

export interface Connectivity {
  /** Returns the way to stop listening. */
  onChange(listener: (connected: boolean) => void): () => void;
}

export type BiometricSupport = 'available' | 'noHardware' | 'notEnrolled' | 'denied';
export type BiometricResult = 'passed' | 'failed' | 'cancelled' | 'usePassword';

export interface Biometrics {
  support(): Promise<BiometricSupport>;
  check(labels: { prompt: string; cancel: string; usePassword: string }): Promise<BiometricResult>;
}

export type HapticCue = 'tick' | 'lift' | 'saved' | 'refused';

export interface ScreenReader {
  announceText(text: string): void;
  focusView(view: View): void;
  isVoiceOverEnabled(): Promise<boolean>;
}

interface PickerProps<Value> {
  label: string;
  value: Value;
  onPick: (value: Value) => void;
  onCancel: () => void;
}

export type DayPickerProps = PickerProps<Day> & { earliest?: Day; latest?: Day };
export type ClockPickerProps = PickerProps<ClockTime>;

/** Controls that the platform draws. A picker shows itself for as long as it is mounted. */
export interface NativeControls {
  DayPicker: ComponentType<DayPickerProps>;
  ClockPicker: ComponentType<ClockPickerProps>;
  SheetTextInput: ComponentType<TextInputProps>;
}

export interface Documents {
  sharePdf(fileName: string, html: string): Promise<void>;
  shareCsv(fileName: string, text: string): Promise<void>;
}

export interface Launcher {
  /** Both take a number of `+` and digits. */
  call(number: string): Promise<void>;
  message(number: string, text?: string): Promise<void>;
  openSettings(): Promise<void>;
}
