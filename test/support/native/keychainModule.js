/** Creates an in-memory double of react-native-keychain's native module. */
export const createKeychainModule = () => {
  const items = new Map();
  return {
    getGenericPasswordForOptions: jest.fn(
      async ({ service }) => items.get(service) ?? false,
    ),
    setGenericPasswordForOptions: jest.fn(
      async ({ service, storage }, username, password) => {
        items.set(service, { service, username, password });
        return { service, storage };
      },
    ),
    async resetGenericPasswordForOptions({ service }) {
      items.delete(service);
      return true;
    },
  };
};
