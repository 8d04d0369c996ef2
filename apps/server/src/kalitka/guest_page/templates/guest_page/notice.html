{% extends "guest_page/layout.html" %}
{% from "guest_page/icons.html" import render_icon %}

{% block content %}
  <section class="card notice">
    <span class="badge">{{ render_icon(notice) }}</span>
    <h1>{{ texts[notice ~ "_title"] }}</h1>
    <p class="secondary">{{ texts[notice ~ "_hint"] }}</p>
    {%- if notice in ("rate_limited", "failed") %}
      <a class="button" href="?lang={{ language }}">{{ texts.retry }}</a>
    {%- endif %}
  </section>
{% endblock %}
