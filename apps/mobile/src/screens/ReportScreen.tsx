import { useState } from 'react';
import { View } from 'react-native';

import { getErrorMessage } from '../api/errors';
import { LIMITS } from '../api/generated/limits';
import { useSendReportMutation } from '../api/reportsApi';
import { Banner } from '../design/Banner';
import { Button } from '../design/Button';
import { DiscardSheet } from '../design/DiscardSheet';
import { LabelIcon } from '../design/Icon';
import { Panel } from '../design/Panel';
import { RouteSheet } from '../design/RouteSheet';
import { Row } from '../design/Row';
import { TextField } from '../design/TextField';
import { showToast } from '../design/toast';
import { useSheet } from '../design/useSheet';
import type { ScreenProps } from '../navigation/routes';
import { useCloseRoute } from '../navigation/useCloseRoute';
import { useDiscardGuard } from '../navigation/useDiscardGuard';
import { REPORT_OPTIONS } from '../reports/reportOptions';

/** Leaves room for the reason, which shares the request's one text field with the details. */
const MAX_DETAILS_LENGTH = LIMITS.maxReportReasonLength - 100;

export function ReportScreen({ route }: ScreenProps<'Report'>) {
  const closeRoute = useCloseRoute();
  const { title, reasons } = REPORT_OPTIONS[route.params.targetType];
  const [selectedReason, setSelectedReason] = useState<string | null>(null);
  const [details, setDetails] = useState('');
  const [sendReport, { isLoading, isSuccess, error }] = useSendReportMutation();
  const discardProps = useDiscardGuard(!isSuccess && details.trim() !== '');
  const { sheetRef, closeSheet } = useSheet();

  async function submitReport() {
    const reason = `${selectedReason}\n\n${details}`.trim();
    if (!(await sendReport({ ...route.params, reason })).error) {
      closeSheet(() => {
        closeRoute();
        showToast({ message: 'Report sent. Thank you.' });
      });
    }
  }

  return (
    <RouteSheet
      ref={sheetRef}
      title={title}
      subtitle="Only the Holt team sees your report."
      onClose={closeRoute}
      footer={
        <>
          {error && <Banner tone="danger" message={getErrorMessage(error)} />}
          <Button
            label="Send report"
            disabled={selectedReason === null}
            isLoading={isLoading}
            onPress={submitReport}
          />
        </>
      }
    >
      <View role="radiogroup" aria-label="Reason">
        <Panel>
          {reasons.map(reason => {
            const isSelected = reason === selectedReason;
            return (
              <Row
                key={reason}
                role="radio"
                aria-checked={isSelected}
                title={reason}
                leading={
                  <LabelIcon
                    name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                    color={isSelected ? 'accent' : 'textMuted'}
                  />
                }
                onPress={() => setSelectedReason(reason)}
              />
            );
          })}
        </Panel>
      </View>
      <TextField
        isRecessed
        label="Details"
        placeholder="Details (optional)"
        value={details}
        maxLength={MAX_DETAILS_LENGTH}
        multiline
        onChangeText={setDetails}
      />
      <DiscardSheet
        {...discardProps}
        title="Discard this report?"
        message="It hasn’t been sent yet."
      />
    </RouteSheet>
  );
}
