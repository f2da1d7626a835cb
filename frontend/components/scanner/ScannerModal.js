import SheetModal from '@/components/modals/SheetModal';

import Scanner from './Scanner';

/** A Scanner in a sheet that closes after one scan. */
export default function ScannerModal({ visible, title, onClose, onScan, ...scannerProps }) {
  function handleScan(value) {
    onScan(value);
    onClose();
  }

  return (
    <SheetModal fill visible={visible} title={title} onClose={onClose}>
      <Scanner inModal onScan={handleScan} {...scannerProps} />
    </SheetModal>
  );
}
