// Each of these is the stand-in that the library itself ships for Jest.
jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The library's mock renders neither a sheet's header nor its footer, which holds the main button.
jest.mock('@gorhom/bottom-sheet', () => {
  const React = jest.requireActual('react');
  const libraryMock = jest.requireActual('@gorhom/bottom-sheet/mock');
  class BottomSheet extends libraryMock.default {
    render() {
      const { handleComponent, children, footerComponent } = this.props;
      const header = React.createElement(handleComponent);
      const footer = React.createElement(footerComponent);
      return React.createElement(React.Fragment, null, header, children, footer);
    }
  }
  const BottomSheetFooter = ({ children }) => children;
  return { ...libraryMock, __esModule: true, default: BottomSheet, BottomSheetFooter };
});

jest.mock('@/navigation/routeFiles', () => jest.requireActual('./routeFolder'));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `hourwell://${path}`,
  getLinkingURL: jest.fn(),
  addEventListener: () => ({ remove() {} }),
}));
