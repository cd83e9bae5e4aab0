import { ErrorBoundary } from 'react-error-boundary';

import { Button } from '../../design-system';
import ProblemPage from './ProblemPage';

export default function CrashBoundary({ navigation, children }) {
  const fallback = ({ resetErrorBoundary }) => (
    <ProblemPage title="This screen ran into a problem" message="Your bags are not affected.">
      <Button label="Try again" onPress={resetErrorBoundary} />
      {navigation?.canGoBack() && (
        <Button kind="soft" label="Go back" onPress={() => navigation.goBack()} />
      )}
    </ProblemPage>
  );
  return <ErrorBoundary fallbackRender={fallback}>{children}</ErrorBoundary>;
}
