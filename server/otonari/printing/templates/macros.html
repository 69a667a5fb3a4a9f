{% macro render_masthead(staff, form_number=none) %}
<div class="masthead secondary">
  <span>{% if form_number %}参考様式第{{ form_number }}号の項目に対応{% endif %}</span>
  <span>{{ staff.org_name }}　出力：{{ get_now() | date_time }}　{{ staff.display_name }}</span>
</div>
{% endmacro %}

{% macro render_text(text) %}
{% if text %}<div class="user-text">{{ text }}</div>{% endif %}
{% endmacro %}

{% macro render_sex(sex) %}{{ {"male": "男", "female": "女"}.get(sex) }}{% endmacro %}

{% macro render_duration(minutes) %}{{ minutes // 60 }}時間{% if minutes % 60 %}{{ minutes % 60 }}分{% endif %}{% endmacro %}

{% macro render_identity_rows(identity) %}
<colgroup><col style="width: 18%"><col><col style="width: 18%"><col style="width: 26%"></colgroup>
<tr>
  <th>氏名</th><td>{{ identity.name | display_name }}</td>
  <th>性別</th><td>{{ render_sex(identity.sex) }}</td>
</tr>
<tr>
  <th>国籍・地域</th><td>{{ identity.worker.nationality | country }}</td>
  <th>生年月日</th><td>{{ identity.birth_date | date }}</td>
</tr>
<tr>
  <th>所属機関</th><td>{{ identity.worker.employer_name }}</td>
  <th>在留カード番号</th><td>{{ identity.card_number }}</td>
</tr>
{% endmacro %}

{% macro render_consultation_result(consultation) %}
{% if consultation.status != "resolved" %}<div>対応中</div>{% endif %}
{{ render_text(consultation.result) }}
{% if consultation.referred_to %}<div>案内先：{{ consultation.referred_to }}</div>{% endif %}
{% if consultation.resolved_at %}<div class="secondary">{{ consultation.resolved_at | date }} 完了</div>{% endif %}
{% endmacro %}

{% macro render_breach_action(status, reason) %}
{{ t("breachActionStatuses." ~ status) if status else "未記入" }}
{% if status == "done" %}{{ caller() }}{% else %}{{ render_text(reason) }}{% endif %}
{% endmacro %}

{% macro render_report_rows(report) %}
{% if report.is_breach %}
<tr><th>発生年月日</th><td>{{ report.breach_date | date }}</td></tr>
{% endif %}
<tr><th>内容</th><td>{{ render_text(report.summary) }}</td></tr>
{% if report.is_breach %}
<tr>
  <th>本人への関係機関の案内</th>
  <td>{% call render_breach_action(report.referral_status, report.referral_reason) %}（案内先：{{ report.referral_agency }}）{% endcall %}</td>
</tr>
<tr>
  <th>所属機関の責任者への通知</th>
  <td>{% call render_breach_action(report.employer_notice_status, report.employer_notice_reason) %}（{{ report.employer_notice_date | date }}、通知先：{{ report.employer_notice_recipient }}）{% endcall %}</td>
</tr>
<tr>
  <th>入管への届出の案内</th>
  <td>{% call render_breach_action(report.isa_direction_status, report.isa_direction_reason) %}{% endcall %}</td>
</tr>
{% endif %}
<tr>
  <th>関係行政機関への通報</th>
  <td>
    {% if report.status == "filed" %}
    通報済み（{{ report.filed_at | date }}、通報先：{{ report.authority }}）
    {% elif report.no_report_reason %}
    不要と判断{{ render_text(report.no_report_reason) }}
    {% else %}
    未通報（通報予定先：{{ report.authority }}）
    {% endif %}
  </td>
</tr>
{% endmacro %}
