import 'expo-router/testing-library';

// The import above installs Reanimated's incomplete mock. The real library runs under Jest.
jest.dontMock('react-native-reanimated');
