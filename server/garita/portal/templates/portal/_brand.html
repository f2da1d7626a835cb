{% load i18n static %}
<div class="empty-state">
  <img class="logo" src="{% static 'portal/icon.svg' %}" alt="" width="92" height="92">
  <h1 class="display">Garita</h1>
  <p class="text-secondary">{% translate "Your gatehouse, in your pocket" %}</p>
</div>
