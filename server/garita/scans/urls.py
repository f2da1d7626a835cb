from django.urls import path

from garita.scans.views import ScanView

urlpatterns = [path("scans", ScanView.as_view())]
