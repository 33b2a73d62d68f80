#feedback-panel {
  grid-area: feedback;
  position: relative;
  overflow-y: auto;
  padding: 0 8px;
  border-radius: 20px;
  outline-offset: -2px;
  scrollbar-width: thin;
}
#feedback {
  display: flex;
  flex-direction: column;
  min-height: 100%;
}
#feedback ol {
  display: flex;
  flex-direction: column;
  gap: 2px;
  list-style: none;
}
h2 {
  padding: 4px 12px 12px;
  font-size: 1.25rem;
}
.comment-count {
  margin-left: 4px;
  color: var(--text-tertiary);
}
.age {
  flex: none;
  margin-left: auto;
  color: var(--text-tertiary);
  font-size: 0.8125rem;
}

.decision-banner {
  display: flex;
  align-items: center;
  gap: 10px;
  margin-bottom: 4px;
  padding: 12px 12px 12px 16px;
  border-radius: 16px;
  background: color-mix(in srgb, currentColor 14%, transparent);
  color: var(--warning);
  overflow-wrap: anywhere;
}
.decision-banner[data-status='approved'] {
  color: var(--success);
}
.decision-banner .age {
  color: var(--text-secondary);
}

.no-comments {
  max-width: 19em;
  margin: auto;
  padding: 12px;
  color: var(--text-secondary);
  text-align: center;
}
.no-comments strong {
  display: block;
  margin-bottom: 4px;
  color: var(--text-primary);
  font-size: 1.0625rem;
}

.comment {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  gap: 2px 12px;
  padding: 10px 12px;
  border-radius: 20px;
  cursor: pointer;
}
.comment .avatar {
  grid-row: span 2;
}
.comment p {
  color: var(--text-secondary);
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
.comment-heading {
  display: flex;
  align-items: center;
  gap: 8px;
}
.comment-heading strong {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.timestamp {
  min-height: 24px;
  padding: 0 8px;
  border-radius: 999px;
  background: var(--surface-raised);
  font-size: 0.8125rem;
  font-weight: 600;
}
.comment.is-current {
  background: var(--surface);
}
.comment.is-current p {
  color: var(--text-primary);
}
.comment.is-current .timestamp {
  background: var(--text-primary);
  color: var(--text-on-fill);
}

@media (hover: hover) {
  .comment:hover {
    background: var(--surface);
  }
}

@media (max-width: 759.98px) {
  h2 {
    display: none;
  }
}

@media (min-width: 760px) {
  #feedback-panel {
    padding: 0;
  }
  .comment {
    padding: 16px 12px;
  }
}
