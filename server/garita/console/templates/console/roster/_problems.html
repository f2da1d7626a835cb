{% load console i18n %}
<p class="banner accent-danger" role="alert">
  {% symbol "error" %}{% translate "Nothing was imported. Fix this in the file, then choose it again." %}
</p>
<ul class="card roster-problems">
  {% for problem in problems %}<li>{{ problem }}</li>{% endfor %}
</ul>
