.decision-buttons {
  grid-area: decision;
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 8px 20px;
}
.decision-buttons .button {
  flex: 1 1 0;
  white-space: nowrap;
}
#approve .icon {
  color: var(--success);
  stroke-width: 2.5;
}
#request-changes .icon {
  color: var(--warning);
}
.is-sending .button {
  opacity: 0.7;
  cursor: progress;
}

#comment-form {
  grid-area: form;
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  gap: 8px;
  padding: 12px 20px;
  border-top: 1px solid var(--separator);
  background: var(--surface);
}
#comment-form label > span {
  color: var(--text-secondary);
}
#form-error,
.text-field {
  grid-column: 1 / -1;
}
#form-error {
  padding: 10px 14px;
  border-radius: 12px;
  background: color-mix(in srgb, currentColor 14%, transparent);
  color: var(--danger);
}
#form-error:empty {
  display: none;
}
/* Safari on iOS zooms into a field whose text is smaller than 16px. */
#comment-text,
#author-name {
  display: block;
  width: 100%;
  min-height: 44px;
  padding: 11px 14px;
  border-radius: 12px;
  background: var(--surface-raised);
  caret-color: var(--accent);
  font-size: 1rem;
  outline-offset: -2px;
}
#comment-text {
  max-height: 6.75em;
  resize: none;
  field-sizing: content;
}
#comment-text::placeholder {
  color: var(--text-tertiary);
}
[aria-invalid='true'] {
  outline: 2px solid var(--danger);
}
#send-comment {
  min-width: 10.25em;
  background: var(--accent);
  color: var(--text-on-fill);
  font-variant-numeric: tabular-nums;
}

@media (max-width: 759.98px) {
  .text-field > span {
    position: absolute;
    clip-path: inset(50%);
  }
  .name-field {
    position: relative;
  }
  .name-field > span {
    position: absolute;
    top: 50%;
    left: 14px;
    transform: translateY(-50%);
  }
  #author-name {
    padding-left: 4em;
  }
}

@media (min-width: 760px) {
  .decision-buttons {
    padding: 0;
  }
  #comment-form {
    grid-template-columns: minmax(0, 1fr);
    gap: 16px;
    padding: 20px;
    border: 0;
    border-radius: 20px;
  }
  #comment-form label > span {
    display: block;
    margin-bottom: 6px;
    font-size: 0.8125rem;
  }
  #comment-text {
    min-height: 5.5em;
    max-height: 11em;
  }
  #send-comment {
    min-height: 56px;
    font-size: 1.0625rem;
  }
}
