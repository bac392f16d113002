import { createContext, useContext } from 'react';

export const ReportSenderContext = createContext(null);

export function useReportSender() {
  return useContext(ReportSenderContext);
}
