{% load admin_urls console i18n %}
{# The page's title, without the name of the Django app that starts Unfold's breadcrumb. #}
<div class="page-title">
  <button type="button" class="console-button" aria-label="{% translate 'Menu' %}" x-on:click="sidebarMobileOpen = !sidebarMobileOpen">
    {% symbol "menu" %}
  </button>
  {% if cl %}
    <h1>{{ opts.verbose_name_plural|capfirst }}</h1>
  {% elif original and original == request.complex %}
    <h1>{% translate "Settings" %}</h1>
  {% else %}
    {% if opts %}
      {% url opts|admin_urlname:"changelist" as list_url %}
      <a href="{% add_preserved_filters list_url %}">{{ opts.verbose_name_plural|capfirst }}</a>
      {% symbol "chevron_right" %}
    {% endif %}
    <h1>{% firstof original object title %}</h1>
  {% endif %}
</div>
