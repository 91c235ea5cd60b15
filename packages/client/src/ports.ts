/** Plain storage that survives a killed app. Its shape is AsyncStorage's. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** The keychain. A read may throw while the phone is locked, which is not "signed out". */
export type SecretStore = Omit<KeyValueStore, "getAllKeys">;

/** A fix as the phone reports it: an unknown speed or heading may be null, -1 or 0. */
export interface DeviceFix {
  lat: number;
  lng: number;
  accuracyM: number | null;
  speedMps: number | null;
  headingDeg: number | null;
  /** By the phone's own clock, in epoch milliseconds. */
  takenAt: number;
}

export interface LocationPermission {
  /** `off` while the whole phone's Location switch is off. */
  foreground: "granted" | "denied" | "unasked" | "off";
  background: boolean;
  /** False when the user allowed only an approximate location. */
  precise: boolean;
}

export interface LocationSource {
  permission(): Promise<LocationPermission>;
  askForeground(): Promise<LocationPermission>;
  askBackground(): Promise<LocationPermission>;
  /** One fix, or null when none can be had. */
  current(): Promise<DeviceFix | null>;
  /**
   * Turns the GPS on, in the background too where allowed. It outlives a killed app. While Location
   * is `off` it waits, and a delivery with no fix tells of each change.
   */
  start(): Promise<void>;
  /** Turns the GPS off, also when an earlier run of the app turned it on. */
  stop(): Promise<void>;
  /** The background task stays awake until the listener's promise settles. */
  onFixes(listener: (fixes: DeviceFix[]) => Promise<void>): () => void;
}

export interface BatteryReading {
  /** 0 to 100, or null when the phone does not know. */
  batteryPct: number | null;
  charging: boolean;
}

export interface BatterySource {
  read(): Promise<BatteryReading>;
}

/** A yes-or-no fact about the phone that changes over time. */
export interface DeviceSignal {
  current(): boolean;
  onChange(listener: (value: boolean) => void): () => void;
}

export interface NetworkSignal extends DeviceSignal {
  /** The system may miss the network's return, so the client goes on trying while it says "none". */
  mayBeStale?: boolean;
}

/** What the client needs from the phone, or from a test or simulator standing in for one. */
export interface Device {
  storage: KeyValueStore;
  secrets: SecretStore;
  location: LocationSource;
  battery: BatterySource;
  /** Whether the system reports a network. The server may still be out of reach. */
  network: NetworkSignal;
  foreground: DeviceSignal;
  newId(): string;
}
