import { useState, type ReactNode } from 'react';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

interface SwitchProps {
  label: string;
  hint?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function Switch({ label, hint, isOn, onChange }: SwitchProps): ReactNode {
  return (
    <label className="switch">
      <span>
        {label}
        {hint && <small>{hint}</small>}
      </span>
      <input type="checkbox" checked={isOn} onChange={({ target }) => onChange(target.checked)} />
    </label>
  );
}

interface EntryProps {
  label: string;
  action: string;
  onEnter: (text: string) => void;
}

/** A line to type, and the button that acts on it. */
export function Entry({ label, action, onEnter }: EntryProps): ReactNode {
  const [text, setText] = useState('');
  return (
    <form
      className="entry"
      onSubmit={(event) => {
        event.preventDefault();
        onEnter(text.trim());
      }}
    >
      <input
        type="text"
        required
        aria-label={label}
        placeholder={label}
        value={text}
        onChange={({ target }) => setText(target.value)}
      />
      <button>{action}</button>
    </form>
  );
}

export function Problem({ text }: { text: string | undefined }): ReactNode {
  return text && <small role="alert">{text}</small>;
}
