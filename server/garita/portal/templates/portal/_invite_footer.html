{% load i18n portal %}
<footer class="page-footer">
  <a class="button" href="{% url 'portal:pass-create' %}">{% icon "person-add" %}{% translate "Invite a guest" %}</a>
</footer>
