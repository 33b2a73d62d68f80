.inactive-link {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 8px;
  min-height: 100dvh;
  padding: 32px;
  text-align: center;
}
.inactive-link-icon {
  display: grid;
  place-items: center;
  width: 88px;
  height: 88px;
  margin-bottom: 20px;
  border-radius: 50%;
  background: var(--surface-raised);
  box-shadow:
    0 0 0 4px var(--background),
    0 0 0 8px var(--separator);
  font-size: 32px;
}
.inactive-link h1 {
  font-size: clamp(1.75rem, 4vw, 2.25rem);
}
.inactive-link h1::after {
  content: '';
  display: inline-block;
  width: 0.25em;
  height: 0.25em;
  /* The dot takes no width, so it never wraps alone. */
  margin-inline: 0.06em -0.31em;
  border-radius: 50%;
  background: var(--accent);
}
.inactive-link p {
  max-width: 22em;
  color: var(--text-secondary);
  font-size: 1.0625rem;
  line-height: 1.4;
  text-wrap: balance;
}
