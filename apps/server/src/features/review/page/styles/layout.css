/* The page fills the window and only the comments scroll, so the video and the form stay in view. */
.review {
  display: grid;
  grid-template:
    'header' auto 'player' minmax(220px, 43%) 'decision' auto 'feedback' minmax(96px, 1fr)
    'form' auto / minmax(0, 1fr);
  height: 100dvh;
}
header {
  grid-area: header;
  display: grid;
  grid-template: 'avatar title title' 'avatar byline expiry' / auto minmax(0, max-content) 1fr;
  align-items: center;
  padding: 10px 20px;
  --avatar-size: 36px;
  --author-color: #6be3df;
}
header .avatar {
  grid-area: avatar;
  margin-right: 12px;
}
header p {
  color: var(--text-secondary);
  font-size: 0.8125rem;
  white-space: nowrap;
}
h1 {
  grid-area: title;
  display: -webkit-box;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
  overflow: hidden;
  font-size: 1.25rem;
  overflow-wrap: anywhere;
}
.byline {
  grid-area: byline;
  overflow: hidden;
  text-overflow: ellipsis;
}
.expiry {
  grid-area: expiry;
  display: flex;
  align-items: center;
  gap: 4px;
}

@media (max-width: 759.98px) {
  .wide-only,
  .expiry .icon {
    display: none;
  }
  .expiry::before {
    content: '·';
    margin-left: 4px;
  }
}

@media (min-width: 760px) {
  .narrow-only {
    display: none;
  }
  .review {
    grid-template: 'header decision' auto 'player feedback' minmax(96px, 1fr) 'player form' auto / minmax(0, 1fr) clamp(
        330px,
        31vw,
        420px
      );
    gap: 16px 24px;
    max-width: 1800px;
    margin: auto;
    padding: 16px 24px 24px;
  }
  header {
    grid-template: 'avatar title expiry' 'avatar byline expiry' / auto minmax(0, 1fr) auto;
    padding: 0;
    --avatar-size: 48px;
  }
  header .avatar {
    margin-right: 16px;
  }
  h1 {
    font-size: clamp(1.25rem, 2.2vw, 1.75rem);
  }
  header .expiry {
    gap: 6px;
    margin-left: 16px;
    padding: 8px 14px;
    border-radius: 999px;
    background: var(--surface);
    font-size: inherit;
  }
}
