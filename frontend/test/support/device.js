// The phone as screen tests see it: its network, its secure storage and its position.

export const DEVICE_POSITION = { lat: 39.9526, lng: -75.1652 };

const connectionListeners = new Set();
const secrets = new Map();
let isConnected = true;

export const netInfo = {
  configure: () => {},
  fetch: async () => ({ isConnected }),
  addEventListener(listener) {
    connectionListeners.add(listener);
    listener({ isConnected });
    return () => connectionListeners.delete(listener);
  },
};

export const secureStore = {
  getItemAsync: async (key) => secrets.get(key) ?? null,
  setItemAsync: async (key, value) => void secrets.set(key, value),
  deleteItemAsync: async (key) => void secrets.delete(key),
};

export const location = {
  Accuracy: { Balanced: 3, High: 4 },
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
};

export function setConnected(connected) {
  isConnected = connected;
  connectionListeners.forEach((listener) => listener({ isConnected }));
}

export function resetDevice() {
  secrets.clear();
  isConnected = true;
  location.requestForegroundPermissionsAsync.mockReset().mockResolvedValue({ status: 'granted' });
  location.getCurrentPositionAsync.mockReset().mockResolvedValue({
    coords: { latitude: DEVICE_POSITION.lat, longitude: DEVICE_POSITION.lng },
  });
}
