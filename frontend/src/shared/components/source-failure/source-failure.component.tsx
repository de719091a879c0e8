import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SourceFailure, SourceType } from '../../domain/sources/source';
import { getSourceStatus } from '../../domain/sources/source';
import { AppText, type AppTextProps } from '../app-text/app-text.component';

interface SourceFailureTextProps extends Pick<AppTextProps, 'variant' | 'color' | 'style'> {
  type: SourceType;
  failure: SourceFailure;
}

/** A plain sentence, with the literal status beneath it. */
export function SourceFailureText({
  type,
  failure,
  ...textProps
}: SourceFailureTextProps): ReactElement {
  const { t } = useTranslation('sources');
  return (
    <>
      <AppText {...textProps}>
        {t(`failures.${failure}`, { server: t(`types.${type}.server`) })}
      </AppText>
      <AppText variant="captionBold" color="danger" style={textProps.style}>
        {getSourceStatus(failure)}
      </AppText>
    </>
  );
}
