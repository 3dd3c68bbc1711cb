import type { ReactElement } from 'react';

import { ParameterForm } from '../parameter-form/ParameterForm';
import type { ParameterFormState } from '../parameter-form/useParameterForm';
import { FormScrollView } from '../ui/FormScrollView';
import { LoadingPlaceholder } from '../ui/LoadingPlaceholder';
import { StatusBanner } from '../ui/StatusBanner';
import type { CmdletSelection } from './useSelectedCmdlet';

interface CmdletParametersProps {
  selection: CmdletSelection;
  form: ParameterFormState;
  onRetry: () => void;
}

export function CmdletParameters({ selection, form, onRetry }: CmdletParametersProps): ReactElement {
  const { metadata, errorMessage } = selection;
  return (
    <FormScrollView>
      {metadata && <ParameterForm form={form} />}
      {errorMessage !== undefined && (
        <StatusBanner
          tone="warning"
          title="Could not read the parameters"
          message={`${errorMessage} You can still insert the name.`}
          actions={[{ label: 'Try again', onPress: onRetry }]}
        />
      )}
      {!metadata && errorMessage === undefined && <LoadingPlaceholder />}
    </FormScrollView>
  );
}
