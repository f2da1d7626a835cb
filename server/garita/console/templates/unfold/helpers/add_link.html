{% load admin_urls console i18n %}
{# A labelled button above each list, in place of Unfold's bare plus sign on every page. #}
{% if cl %}
  <a class="console-button filled" href="{% url cl.opts|admin_urlname:'add' %}">{% symbol "add" %}{% translate "Add" %}</a>
{% endif %}
