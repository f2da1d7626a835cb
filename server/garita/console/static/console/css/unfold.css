/* Gives Unfold's own elements the app's surfaces. Unfold's rules are in cascade layers, so these take precedence. */

#main,
.login #page,
#main > div:first-child {
  background: var(--color-page);
}

#nav-sidebar-inner {
  background: var(--color-card);
}

#nav-sidebar-apps h2 {
  margin-top: var(--space-2);
  color: var(--color-text-secondary);
  font-size: var(--font-label);
  letter-spacing: 0.05em;
  text-transform: uppercase;
}

/* White text lacks contrast on the brand colour. */
.bg-primary-600,
.bg-primary-600 .text-white {
  color: var(--color-on-accent);
  font-weight: 600;
}

.breadcrumb {
  min-width: 0;
  overflow: hidden;
  font-size: var(--font-body);
  text-overflow: ellipsis;
  white-space: nowrap;
}

a.breadcrumb {
  flex: none;
  color: var(--color-text-secondary);
}

.breadcrumb + .material-symbols-outlined {
  margin-inline: var(--space-1);
}

.form-rows {
  background: var(--color-card);
}

#result_list th a {
  color: var(--color-text);
  font-weight: 600;
}

#changelist-form .empty-state {
  position: relative;
  padding-block: 72px;
  border-radius: var(--radius-input);
}
