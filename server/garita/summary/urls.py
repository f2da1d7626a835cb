from django.urls import path

from garita.summary.views import SummaryView

urlpatterns = [path("summary", SummaryView.as_view())]
