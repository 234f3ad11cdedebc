// Stands in for the phone's location service. Tests change `phone`, and deliver fixes through `test/gps`.
export const { LocationAccuracy: Accuracy, LocationActivityType: ActivityType } = jest.requireActual(
  'expo-location/build/Location.types',
);

export const phone = {
  servicesOn: true,
  foreground: { granted: true } as object,
  background: { granted: true } as object,
  /** The options of the running task, if there is one. */
  tracking: undefined as object | undefined,
};

export const hasServicesEnabledAsync = async () => phone.servicesOn;
export const getForegroundPermissionsAsync = async () => phone.foreground;
export const requestForegroundPermissionsAsync = getForegroundPermissionsAsync;
export const getBackgroundPermissionsAsync = async () => phone.background;
export const requestBackgroundPermissionsAsync = async () => (phone.background = { granted: true });
export const watchPositionAsync = jest.fn(async () => ({ remove: () => undefined }));
export const hasStartedLocationUpdatesAsync = async () => phone.tracking !== undefined;
export const startLocationUpdatesAsync = jest.fn(
  async (_task: string, options: object) => void (phone.tracking = options),
);
export const stopLocationUpdatesAsync = async () => void (phone.tracking = undefined);
