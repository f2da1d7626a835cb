{% load console i18n %}
{# Unfold's account menu, with the staff member's name and reachable by keyboard. #}
<details class="account-menu">
  <summary class="row accent-brand">
    <span class="icon-tile">{% symbol "person" %}</span>
    <span class="row-body">
      <strong class="block truncate">{% firstof user.staff.name _("Operator") %}</strong>
      <span class="block truncate row-subtitle">{{ user.email }}</span>
    </span>
    {% symbol "unfold_more" %}
  </summary>
  {% include "unfold/helpers/language_switch.html" %}
  {% include "unfold/helpers/account_links.html" %}
</details>
