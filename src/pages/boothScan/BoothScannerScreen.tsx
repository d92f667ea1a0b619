import { useState } from 'react';
import type { Schemas } from '../../api/types';
import { BoothScanner } from './BoothScanner';
import { ChatUnlocked } from './ChatUnlocked';

export function BoothScannerScreen() {
  const [receipt, setReceipt] = useState<Schemas['InterviewReceipt']>();
  return receipt ? <ChatUnlocked receipt={receipt} /> : <BoothScanner onUnlock={setReceipt} />;
}
