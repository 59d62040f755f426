import { useObservable } from './useObservable';

const openDialog = dialog => dialog?.showModal();

const ShareDialog = ({ sharedText }) => {
  const text = useObservable(sharedText);

  return (
    text && (
      <dialog
        ref={openDialog}
        aria-label="Shared text"
        onClose={() => sharedText.setValue(null)}
      >
        <form method="dialog">
          <h2>Shared text</h2>
          <p className="hint">A phone opens its share sheet with this.</p>
          <pre className="notice">{text}</pre>
          <button className="primary">Close</button>
        </form>
      </dialog>
    )
  );
};

export default ShareDialog;
