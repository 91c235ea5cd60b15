import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { useServices } from "../client-context";
import { EmptyState, Screen } from "../ui";

/** Reports a screen that throws, and offers a way back from it. */
export function CrashBoundary({ children, onLeave }: { children: ReactNode; onLeave?(): void }) {
  const { crashReporter } = useServices();
  return (
    <ErrorBoundary
      FallbackComponent={Crashed}
      onError={(error) => crashReporter.report(error)}
      onReset={onLeave}
    >
      {children}
    </ErrorBoundary>
  );
}

function Crashed({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon={TriangleAlert}
        title={t("common.crash.title")}
        message={t("common.crash.message")}
        action={{ label: t("common.crash.goBack"), onPress: () => resetErrorBoundary() }}
      />
    </Screen>
  );
}
