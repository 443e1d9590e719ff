import { Component } from "react";
import { withTranslation } from "react-i18next";

import FailureScreen from "./FailureScreen";

/** Catches a render error. Continuing mounts the children again, which starts at Home. */
class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    const { t, children } = this.props;
    if (!this.state.hasError) return children;
    return (
      <FailureScreen
        icon="alert-circle-outline"
        title={t("app.renderFailureTitle")}
        message={t("app.renderFailureMessage")}
        actionLabel={t("app.returnHome")}
        onAction={() => this.setState({ hasError: false })}
      />
    );
  }
}

export default withTranslation()(ErrorBoundary);
