{% load i18n portal %}
<div class="empty-state">
  <span class="icon-tile logo">{% icon "shield-checkmark" %}</span>
  <h1 class="display">Garita</h1>
  <p class="text-secondary">{% translate "Your gatehouse, in your pocket" %}</p>
</div>
