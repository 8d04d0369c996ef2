{% extends "guest_page/layout.html" %}
{% from "guest_page/icons.html" import render_icon %}

{% macro render_instant(label, instant) -%}
  <div>
    <dt class="hint">{{ label }}</dt>
    <dd>
      <time datetime="{{ instant.isoformat(timespec='seconds') }}">
        <strong>{{ instant.strftime("%H:%M") }}</strong> {{ format_date(instant, language) }}
      </time>
    </dd>
  </div>
{%- endmacro %}

{% macro render_door(door) -%}
  {%- set result = opening.result if opening and opening.door_id == door.id %}
  <form class="door" id="{{ door.id }}" method="post" action="?lang={{ language }}">
    <input type="hidden" name="doorId" value="{{ door.id }}">
    <input type="hidden" name="key" value="{{ form_key }}">
    <h2>
      <span class="badge">{{ render_icon("barrier" if door.is_barrier else door.kind) }}</span>
      {{ door.name }}
    </h2>
    <div class="action">
      <button class="button" type="submit" aria-label="{{ texts.open }} {{ door.name }}"
        {{ "disabled" if not details.has_started }}>{{ texts.open }}</button>
      {%- if result == "opened" %}
        <span class="button opened" role="status">{{ render_icon(result) }}{{ texts.opened }}</span>
      {%- endif %}
    </div>
    {%- if result in ("unreachable", "unknown") %}
      <p class="banner danger" role="alert">{{ texts[result] }}</p>
    {%- endif %}
  </form>
{%- endmacro %}

{% block styles %}{% include "guest_page/pass.css" %}{% endblock %}

{% block content %}
  <section class="card ticket">
    {%- if details.has_started %}
      <p class="pill success">{{ texts.active }}</p>
    {%- else %}
      <p class="pill info">{{ texts.not_started }}</p>
    {%- endif %}
    <h1>{{ details.street }}</h1>
    <p class="secondary">{{ details.entrance_names | join(" · ") }}</p>
    {%- if details.code %}
      <div class="code-box">
        <h2 class="overline">{{ texts.door_code }}</h2>
        <p class="code"><span>{{ details.code[:3] }}</span><span>{{ details.code[3:] }}</span></p>
        <p class="hint">{{ texts.door_code_hint }}</p>
      </div>
    {%- endif %}
    <dl class="validity">
      {{ render_instant(texts.valid_from, details.valid_from) }}
      {{ render_instant(texts.valid_to, details.valid_to) }}
    </dl>
  </section>

  {%- if not details.has_started %}
    <p class="banner info">{{ texts.not_started_hint }}</p>
  {%- elif details.is_activating %}
    <p class="banner warning">{{ texts.activating }}</p>
  {%- endif %}
  <p class="banner warning" id="offline-banner" role="alert" hidden>{{ texts.offline }}</p>

  <section class="card doors">
    {%- for door in details.doors %}{{ render_door(door) }}{% endfor %}
    {%- if details.plate %}
      <div class="vehicle">
        <p class="plate" role="img" aria-label="{{ details.plate }}">
          <span>{{ details.plate[0] }} {{ details.plate[1:4] }} {{ details.plate[4:6] }}</span>
          <span class="region">{{ details.plate[6:] }}<small>RUS</small></span>
        </p>
        <p class="hint">{{ texts.plate_hint }}</p>
      </div>
    {%- endif %}
  </section>
  <footer class="hint">{{ texts.time_zone_hint }}, {{ utc_offset }}</footer>
  <script nonce="{{ nonce }}">{% include "guest_page/pass.js" %}</script>
{% endblock %}
