/* Gives Unfold's own elements the app's surfaces. Unfold's rules are in cascade layers, so these take precedence. */

body {
  --radius-card: var(--radius-button);
  --color-red-500: var(--color-danger);
  --color-green-500: var(--color-success);
  --color-green-400: var(--color-success);
}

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

a.bg-red-600 {
  border-color: var(--color-input-border);
  background: none;
  color: var(--color-danger);
}

.page-title {
  display: flex;
  flex: 1;
  align-items: center;
  gap: var(--space-1);
  min-width: 0;
  margin-right: var(--space-3);
  color: var(--color-text-secondary);
  font-size: var(--font-body);
  font-weight: 600;
  white-space: nowrap;
}

.page-title h1 {
  overflow: hidden;
  color: var(--color-text);
  text-overflow: ellipsis;
}

.page-title .console-button {
  margin-right: var(--space-2);
  padding-inline: 9px;
}

.account-menu {
  border-top: 1px solid var(--color-border);
}

.account-menu[open] {
  padding-bottom: var(--space-1);
}

.account-menu summary {
  --size-target: 40px;
  --radius-button: var(--radius-input);

  padding: var(--space-3) var(--space-5);
  cursor: pointer;
}

.form-rows {
  background: var(--color-card);
}

#result_list th a {
  color: var(--color-text);
  font-weight: 600;
}

#result_list td.field-get_phone {
  white-space: nowrap;
}

/* Lists sort by one column at a time. */
.sortremove,
.sortpriority {
  display: none;
}

input:is([type='radio'], [type='checkbox']):not(:checked) {
  border-color: var(--color-base-500);
}

#changelist-form .empty-state {
  position: relative;
  padding-block: 72px;
}

/* From this width Unfold shows the sidebar. */
@media (width >= 80rem) {
  .page-title .console-button {
    display: none;
  }
}
