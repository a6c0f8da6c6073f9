import { KitProvider } from './components';
import { DataProvider } from './hooks/DataProvider';
import { Navigation } from './navigation/Navigation';

export function App() {
  return (
    <KitProvider>
      <DataProvider>
        <Navigation />
      </DataProvider>
    </KitProvider>
  );
}
