<resources>
    <color name="primary">#1976D2</color>
    <color name="background">#F4F6F9</color>
</resources>
