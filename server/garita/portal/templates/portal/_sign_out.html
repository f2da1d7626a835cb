{% load i18n portal %}
<form method="post" action="{% url 'portal:sign-out' %}">
  {% csrf_token %}
  <button class="button button-outline">{% icon "log-out-outline" %}{% translate "Sign out" %}</button>
</form>
