{% extends "admin/change_list.html" %}
{% load console i18n %}

{# A button, because the keyboard cannot reach Unfold's link. #}
{% block filters %}
  {% if cl.has_filters %}
    <button
      type="button"
      class="console-button lg:ml-auto {{ cl.has_active_filters|yesno:'filled,' }}"
      x-on:click="filterOpen = true; $nextTick(() => document.querySelector('#filter-form input:not([type=hidden])').focus())"
      x-on:keydown.escape.window="filterOpen = false"
    >
      {% symbol "filter_list" %}{% translate "Filters" %}
    </button>
  {% endif %}
{% endblock %}
